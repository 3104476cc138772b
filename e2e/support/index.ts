export { expect } from '@playwright/test';
export * from './api';
export { captureScreen } from './capture-screen';
export { test } from './fixtures';
export * from './sign-in';
