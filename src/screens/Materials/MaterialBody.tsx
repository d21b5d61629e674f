import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { arabicTypography, fontFamilies, spacing } from '../../theme';

function isArabicLine(line: string): boolean {
  return /[\u0621-\u064A]/.test(line) && !/[a-z]/i.test(line);
}

/** A material's text, one paragraph per line. A line in Arabic is set like Quran text. */
export function MaterialBody({ body }: { body: string }): ReactElement {
  const lines = body.split('\n').filter((line) => line.trim() !== '');

  return (
    <View style={styles.body}>
      {lines.map((line, index) =>
        isArabicLine(line) ? (
          <AppText
            key={index}
            selectable
            accessibilityLanguage="ar"
            align="center"
            style={styles.arabicLine}
          >
            {line}
          </AppText>
        ) : (
          <AppText key={index} selectable style={styles.paragraph}>
            {line}
          </AppText>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  paragraph: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 27 },
  arabicLine: { ...arabicTypography.medium, writingDirection: 'rtl' },
});
