export { expect } from '@playwright/test';
export { test } from './fixtures';
export { jpeg } from './photos';
export { freshEmail, type Actor, type Shop } from './Shop';
