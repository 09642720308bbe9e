import { normalizeEmail, validateEmail } from '@fti/domain/accounts/credentials';
import { toSingleLine, validateDisplayName } from '@fti/domain/accounts/members';
import type { SignInRequest } from '@fti/domain/wire/session';
import Joi from 'joi';
import { createTextField, nameField, type FieldSchemas } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';

/** Throws a 400 error when a domain validator returned a `message`. */
export function requireValidRequest(message: string | undefined): void {
  if (message !== undefined) throw new HttpError(400, 'invalid_request', message);
}

function addDomainRule(
  field: Joi.StringSchema,
  validate: (text: string) => string | undefined,
  normalize: (text: string) => string,
): Joi.StringSchema {
  // An allowed value skips every rule, so `min(0)` admits the empty string in place of `allow('')`.
  return field
    .allow(Joi.override)
    .min(0)
    .custom((text: string, helpers) => {
      const message = validate(text);
      return message === undefined ? normalize(text) : helpers.message({ custom: message });
    });
}

/** Any text, so that a malformed email gets the same reply as an unknown one. */
const enteredEmailField = createTextField(320);
export const emailField = addDomainRule(enteredEmailField, validateEmail, normalizeEmail);
export const displayNameField = addDomainRule(nameField, validateDisplayName, toSingleLine);

export const signInFields: FieldSchemas<SignInRequest> = {
  email: enteredEmailField,
  password: createTextField(1024),
  token_delivery: Joi.valid('cookie', 'body').optional(),
};
