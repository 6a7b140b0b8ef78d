import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const WIDGET_SOURCE_PATH = 'ExpoWidgetsTarget/TodayWidget.swift';
const ENTRY_VIEW = 'WidgetsEntryView(entry: entry)';
const GUARDED_ENTRY_VIEW = `if entry.props == nil { MissingStoreView() } else { ${ENTRY_VIEW} }`;

const FALLBACK_VIEW = `

struct MissingStoreView: View {
  private var label: some View {
    Text("Open the app").font(.headline).multilineTextAlignment(.center).minimumScaleFactor(0.5).unredacted()
  }

  var body: some View {
    if #available(iOS 17.0, *) {
      label.containerBackground(.background, for: .widget)
    } else {
      label
    }
  }
}
`;

/**
 * expo-widgets reads the layout itself from the app group, and draws nothing until the app has written it. This adds a
 * native view for that case. Mods run in reverse order, so app.json must list this plugin before expo-widgets.
 */
const withWidgetFallback: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const sourcePath = join(modConfig.modRequest.platformProjectRoot, WIDGET_SOURCE_PATH);
      const source = await readFile(sourcePath, 'utf8');
      if (!source.includes(ENTRY_VIEW)) {
        throw new Error(`${sourcePath} does not contain "${ENTRY_VIEW}". The template of expo-widgets has changed.`);
      }
      await writeFile(sourcePath, source.replace(ENTRY_VIEW, GUARDED_ENTRY_VIEW) + FALLBACK_VIEW);
      return modConfig;
    },
  ]);

export default withWidgetFallback;
