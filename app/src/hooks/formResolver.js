import { get, set } from 'react-hook-form';

/** The key under `errors` that words one of zod's issues. */
function reasonFor(issue, value) {
  if (value === undefined || value === null || value.trim?.() === '') return 'required';
  if (issue.params?.reason) return issue.params.reason;
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    return `${issue.code}_${issue.origin === 'int' ? 'number' : issue.origin}`;
  }
  return { number: 'not_a_number', int: 'not_whole' }[issue.expected] ?? 'invalid_value';
}

/** Errors hold a reason and its figures, not words, so they follow a change of language. */
export const formResolver = (schema) => (values) => {
  const { success, data, error } = schema.safeParse(values);
  if (success) return { values: data, errors: {} };

  const errors = {};
  for (const issue of error.issues) {
    const name = issue.path.join('.') || 'form';
    if (get(errors, name)) continue;
    const { minimum, maximum } = issue;
    set(errors, name, { type: reasonFor(issue, get(values, name)), figures: { minimum, maximum } });
  }
  return { values: {}, errors };
};
