import type { Page } from '@playwright/test';

import { buildHorse } from '@/test/builders';

import { getButton, getField, getText, signIn, signInWithRecords } from './support/app';
import { expect, test } from './support/fixtures';
