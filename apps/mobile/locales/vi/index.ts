import { account } from './account';
import { bank } from './bank';
import { browse } from './browse';
import { common } from './common';
import { messages } from './messages';
import { orders } from './orders';
import { payouts } from './payouts';
import { sell } from './sell';
import { sellers } from './sellers';
import { sheets } from './sheets';

export default { common, account, bank, browse, messages, orders, payouts, sell, sellers, sheets };
