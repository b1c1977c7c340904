import { createWidget } from 'expo-widgets';

import type { Widgets } from './Widgets';
import { JetWidget } from '../../widgets/JetWidget';

export function createDeviceWidgets(): Widgets {
  // The name must equal the widget's `name` in app.config.ts.
  const widget = createWidget('JetWidget', JetWidget);
  return {
    replaceTimeline: async (entries) =>
      widget.updateTimeline(entries.map(({ timeMs, payload }) => ({ date: new Date(timeMs), props: payload }))),
  };
}
