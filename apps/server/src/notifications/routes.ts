import type { Module } from '../platform/route';
import { noticeMailWorker } from './notices';

export const notificationsModule: Module = { routes: [], workers: [noticeMailWorker] };
