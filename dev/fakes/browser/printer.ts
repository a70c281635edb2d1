import type { Printer } from '../../../src/services/printer';

export const printer: Printer = {};
