import { z } from 'zod';
import { isEmail, koreanMobile } from '../contact.js';
import { LIMITS } from '../limits.js';
import { NOTIFICATION_SETTINGS } from '../states.js';
import { LANGUAGES } from '../vocabulary.js';
import { because, compactCode, line, untidyText } from './fields.js';
import { photoUrl } from './photos.js';

const email = z.email();

/** One spelling for each phone or e-mail, so that one person is one user. */
export const contact = z
  .string()
  .max(254, { abort: true })
  .overwrite((text) => {
    const tidy = line(0, Infinity).parse(text.normalize('NFKC')).toLowerCase();
    return isEmail(tidy) ? tidy : (koreanMobile(tidy) ?? tidy);
  })
  .refine(
    (text) => !isEmail(text) || email.safeParse(text).success,
    because('bad_email', 'Enter an e-mail address such as name@example.com'),
  )
  .refine(
    (text) => isEmail(text) || koreanMobile(text) !== null,
    because('bad_phone', 'Enter a Korean mobile number such as 010-2000-0000, or an e-mail'),
  );

export const signInCode = untidyText(6)
  .overwrite(compactCode)
  .refine((code) => /^\d{6}$/.test(code), because('bad_code', 'The code has 6 digits'));

export const language = z.enum(LANGUAGES);
export const nickname = line(LIMITS.nicknameMin, LIMITS.nicknameMax);

export const codeRequest = z.object({ contact, language: language.optional() });
export const signInRequest = codeRequest.extend({ code: signInCode });
export const profileChange = z
  .object({
    nickname,
    avatarUrl: photoUrl.nullable(),
    language,
    ...Object.fromEntries(NOTIFICATION_SETTINGS.map((name) => [name, z.boolean()])),
  })
  .partial();
export const pushTokenInput = z.object({ token: line(1, 512) });
