import Joi from 'joi';

export const MAX_NAME_LENGTH = 60;

/** Validates the name that the user gives to a `subject`, such as "strategy". */
export function buildNameSchema(subject: string) {
  return Joi.string()
    .trim()
    .max(MAX_NAME_LENGTH)
    .messages({
      'string.empty': `Give the ${subject} a name.`,
      'string.max': `The name can have at most ${MAX_NAME_LENGTH} characters.`,
    });
}
