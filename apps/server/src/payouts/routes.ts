import type { Module } from '../platform/route';

export const payoutsModule: Module = { routes: [] };
