import type { Module } from '../platform/route';

export const favouritesModule: Module = { routes: [] };
