import { defineCall, idParams } from '../common';
import { listingEdit, newListing } from './input';
import { listing } from './listing';

export const listingCalls = {
  publish: defineCall({
    method: 'POST',
    path: '/listings',
    summary: 'Publish a listing, affirming that the goods were made in Vietnam',
    access: 'user',
    idempotencyKey: 'optional',
    body: newListing,
    answer: listing,
    status: 201,
  }),
  get: defineCall({
    method: 'GET',
    path: '/listings/:id',
    summary: 'One listing',
    access: 'anyone',
    params: idParams,
    answer: listing,
  }),
  edit: defineCall({
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Edit, restock, pause or resume a listing',
    access: 'owner',
    params: idParams,
    body: listingEdit,
    answer: listing,
  }),
  remove: defineCall({
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Delete a listing that has no open orders',
    access: 'owner',
    params: idParams,
  }),
};
