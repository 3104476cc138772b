export { expect } from '@playwright/test';
export * from './api';
export { captureScreen } from './capture-screen';
export * from './device';
export { test } from './fixtures';
export * from './screen';
export * from './sign-in';
