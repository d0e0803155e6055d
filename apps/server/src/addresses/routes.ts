import { addressCalls } from '@marketplace/contract';
import { transact } from '../platform/context';
import { type Module, route } from '../platform/route';
import { addAddress, addressesOf } from './addressBook';

export const addressesModule: Module = {
  routes: [
    route(addressCalls.list, async (context, { viewer }) => ({
      items: await addressesOf(context, viewer.id),
      nextPage: null,
    })),
    route(addressCalls.add, (context, { viewer, body }) =>
      transact(context, (tx) => addAddress(tx, viewer.id, body)),
    ),
  ],
};
