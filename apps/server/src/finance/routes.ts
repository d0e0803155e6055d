import type { Module } from '../platform/route';

export const financeModule: Module = { routes: [] };
