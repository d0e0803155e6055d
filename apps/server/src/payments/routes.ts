import type { Module } from '../platform/route';
import { providerRefundWorker } from './refunds';

export const paymentsModule: Module = { routes: [], workers: [providerRefundWorker] };
