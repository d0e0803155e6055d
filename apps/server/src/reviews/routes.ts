import type { Module } from '../platform/route';

export const reviewsModule: Module = { routes: [] };
