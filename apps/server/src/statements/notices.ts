import { defineNotice } from '../notifications/notices';

export const notifyReordered = defineNotice('transfer.reordered', 'money');
export const notifyTakenBack = defineNotice('transfer.taken_back', 'money');
