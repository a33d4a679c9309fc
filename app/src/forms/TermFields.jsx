import { useState } from 'react';
import { Field, PillStrip, Stack, TextField } from '../components';
import { space } from '../theme';
import { useFormat } from '../utils/format';

export function ChoiceField({ label, error, hint, ...strip }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <PillStrip wrap label={label} {...strip} />
    </Field>
  );
}

export function VocabularyField({ vocabulary, terms = Object.keys(vocabulary), ...field }) {
  const format = useFormat();
  const options = terms.map((value) => ({ value, label: format.term(vocabulary, value) }));
  return <ChoiceField options={options} {...field} />;
}

/**
 * Pills for a vocabulary's terms, and a text field for the user's own. `value` is one term, or with
 * `multiple` a list, whose own terms are typed with commas between.
 */
export function TermField({ ownLabel, value, error, onChange, ...pills }) {
  const { vocabulary, multiple } = pills;
  const given = [value].flat().filter(Boolean);
  const isKnown = (term) => Object.hasOwn(vocabulary, term);
  // Kept apart once edited, or "wine" would turn into a pill on the way to "wine bar".
  const [edited, setEdited] = useState(null);
  const { chosen, text } = edited ?? {
    chosen: given.filter(isKnown),
    text: given.filter((term) => !isKnown(term)).join(', '),
  };

  function change(next) {
    setEdited(next);
    const typed = next.text
      .split(/[,，、]/)
      .map((term) => term.trim())
      .filter(Boolean);
    onChange(multiple ? [...next.chosen, ...typed] : (next.chosen[0] ?? next.text));
  }

  return (
    <Stack gap={space.xs}>
      <VocabularyField
        {...pills}
        value={multiple ? chosen : chosen[0]}
        onChange={(next) =>
          change(multiple ? { chosen: next, text } : { chosen: [next], text: '' })
        }
      />
      <TextField
        hideLabel
        label={ownLabel}
        placeholder={ownLabel}
        value={text}
        error={error}
        onChangeText={(next) => change({ chosen: multiple ? chosen : [], text: next })}
      />
    </Stack>
  );
}
