import { z } from 'zod';

export const waitlistEntry = z.never();
