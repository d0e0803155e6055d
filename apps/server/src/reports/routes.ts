import type { Module } from '../platform/route';

export const reportsModule: Module = { routes: [] };
