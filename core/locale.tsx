import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { createFormatter, type Formatter } from './format';
import { createRequiredContext } from './requiredContext';
import { useServices } from './services/context';

const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('Formatter');
export { useFormatter };

/** Rereads the locale on each return to the foreground, since Android changes it without a restart. */
export function FormatterProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [settings, setSettings] = useState(() => services.getLocaleSettings());

  useEffect(
    () =>
      services.lifecycle.onForeground(() => {
        const latest = services.getLocaleSettings();
        setSettings((current) => (shallow(current, latest) ? current : latest));
      }),
    [services],
  );

  const formatter = useMemo(() => createFormatter(settings), [settings]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
