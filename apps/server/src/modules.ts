import { accountsModule } from './accounts/routes';
import { addressesModule } from './addresses/routes';
import { catalogueModule } from './catalogue/routes';
import { checkoutModule } from './checkout/routes';
import { disputesModule } from './disputes/routes';
import { erasureModule } from './erasure/routes';
import { favouritesModule } from './favourites/routes';
import { financeModule } from './finance/routes';
import { importBadgesModule } from './importBadges/routes';
import { listingsModule } from './listings/routes';
import { mediaModule } from './media/routes';
import { messagesModule } from './messages/routes';
import { notificationsModule } from './notifications/routes';
import { operatorModule } from './operator/routes';
import { ordersModule } from './orders/routes';
import { paymentOutcomesModule } from './paymentOutcomes/routes';
import { paymentsModule } from './payments/routes';
import { payoutsModule } from './payouts/routes';
import { platformModule } from './platform/routes';
import { reportsModule } from './reports/routes';
import { reversalsModule } from './reversals/routes';
import { reviewsModule } from './reviews/routes';
import { searchModule } from './search/routes';
import { sellersModule } from './sellers/routes';
import { sheetsModule } from './sheets/routes';
import { shippingModule } from './shipping/routes';
import { statementsModule } from './statements/routes';

export const modules = [
  accountsModule,
  addressesModule,
  catalogueModule,
  checkoutModule,
  disputesModule,
  erasureModule,
  favouritesModule,
  financeModule,
  importBadgesModule,
  listingsModule,
  mediaModule,
  messagesModule,
  notificationsModule,
  operatorModule,
  ordersModule,
  paymentOutcomesModule,
  paymentsModule,
  payoutsModule,
  platformModule,
  reportsModule,
  reversalsModule,
  reviewsModule,
  searchModule,
  sellersModule,
  sheetsModule,
  shippingModule,
  statementsModule,
];
