import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Section, SectionCard, Text } from '../../../components';
import { useFormat } from '../../../utils/format';
import { ProgramSheet } from './ProgramSheet';

const BLANK = { name: '', priceKrw: '', description: '' };

export function Programs({ programs }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(null);

  return (
    <Section title={t('editor.programs.title')}>
      {programs.length === 0 ? (
        <Text>{t('editor.programs.empty')}</Text>
      ) : (
        <SectionCard>
          {programs.map((program) => (
            <ListRow
              key={program.id}
              price
              label={program.name}
              detail={program.description}
              value={format.won(program.priceKrw)}
              onPress={() => setEditing(program)}
            />
          ))}
        </SectionCard>
      )}
      <Button
        variant="outline"
        icon="add"
        label={t('editor.programs.add')}
        onPress={() => setEditing(BLANK)}
      />
      {editing && <ProgramSheet program={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
