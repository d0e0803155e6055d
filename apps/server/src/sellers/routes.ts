import type { Module } from '../platform/route';

export const sellersModule: Module = { routes: [] };
