import type { Module } from '../platform/route';

export const disputesModule: Module = { routes: [] };
