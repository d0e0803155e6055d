import type { Module } from '../platform/route';

export const statementsModule: Module = { routes: [] };
