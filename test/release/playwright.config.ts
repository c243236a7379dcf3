import { defineConfig } from '@playwright/test';
import { playwrightConfig } from '../support/playwrightConfig';

// These tests start a stack of their own, and no browser.
export default defineConfig({ ...playwrightConfig, globalSetup: undefined });
