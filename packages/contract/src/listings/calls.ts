import { z } from 'zod';
import { defineCall, idParams, line, pageOf, pageQuery } from '../common';
import { listingEdit, newListing } from './input';
import { listing } from './listing';
import { listingSummary, listingTabs } from './mine';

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
  mine: defineCall({
    method: 'GET',
    path: '/me/listings',
    summary: "The seller's own listings, newest first. Paused ones count as active",
    access: 'user',
    query: pageQuery.extend({
      tab: z.enum(listingTabs).default('active'),
      q: line(0, 200)
        .optional()
        .describe('Part of a title or product code, with or without accents'),
    }),
    answer: pageOf(listing),
  }),
  summary: defineCall({
    method: 'GET',
    path: '/me/listings/summary',
    summary: "The seller's counts, low stock and last shipping terms",
    access: 'user',
    answer: listingSummary,
  }),
};
