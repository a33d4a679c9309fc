import { z } from 'zod';

export const visitReview = z.never();
