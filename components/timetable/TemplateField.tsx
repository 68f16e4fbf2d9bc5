import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/core/locale';
import type { PeriodTemplate } from '@/domains/timetable/templates';
import { summarizePeriods } from '@/domains/timetable/wording';
import { SPACING } from '@/tokens/layout';

import { GeneratePeriodsForm } from './GeneratePeriodsForm';
import { PeriodPreview } from './PeriodPreview';

interface TemplateFieldProps {
  templates: readonly PeriodTemplate[];
  value: PeriodTemplate;
  onChange: (template: PeriodTemplate) => void;
}

export function TemplateField({ templates, value, onChange }: TemplateFieldProps) {
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState<'templates' | 'custom' | null>(null);
  const [isCustomDirty, setIsCustomDirty] = useState(false);
  const closeSheet = () => setOpenSheet(null);
  const summary = summarizePeriods(value.periods, formatter);

  function selectTemplate(template: PeriodTemplate) {
    closeSheet();
    onChange(template);
  }

  return (
    <Section title="Periods" footnote="You can adjust each period later in Settings.">
      <ListGroup>
        <ListRow
          icon={Clock}
          title={value.name}
          subtitle={summary}
          accessibilityLabel={`Period template, ${value.name}, ${summary}`}
          onPress={() => setOpenSheet('templates')}
        />
        <View style={styles.preview}>
          <PeriodPreview periods={value.periods} />
        </View>
      </ListGroup>
      {openSheet === 'templates' && (
        <Sheet
          title="Period template"
          layout="rows"
          onClose={closeSheet}
          footer={
            <Button
              label="Custom periods"
              variant="tinted"
              onPress={() => setOpenSheet('custom')}
            />
          }
        >
          {templates.map((template) => (
            <OptionRow
              key={template.name}
              title={template.name}
              subtitle={`${summarizePeriods(template.periods, formatter)}\n${template.origin}`}
              isChecked={template.name === value.name}
              onPress={() => selectTemplate(template)}
            />
          ))}
        </Sheet>
      )}
      {openSheet === 'custom' && (
        <FormSheet title="Custom periods" isDirty={isCustomDirty} onClose={closeSheet}>
          <GeneratePeriodsForm
            periods={value.periods}
            onDirtyChange={setIsCustomDirty}
            onSubmit={(periods) => selectTemplate({ name: 'Custom', origin: 'Your own', periods })}
          />
        </FormSheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ preview: { padding: SPACING.lg } });
