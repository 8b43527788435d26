import { vi } from 'vitest';

// Each test file evaluates our modules again, and so gets its own server and database. Libraries
// stay loaded in the worker: loading them takes longer than most files' tests.
vi.resetModules();
