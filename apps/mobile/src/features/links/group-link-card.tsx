import { renderQrCodeSvg } from '@potluck/theme/qr-code';
import { RADII, SPACING } from '@potluck/theme/tokens';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { SvgBackground } from '../../ui/images/svg-background';
import { Card } from '../../ui/layout/card';
import { Text } from '../../ui/text';
import { useCopyText } from '../../ui/use-copy-text';

export function GroupLinkCard({ url, onShare }: { url: string; onShare: () => void }) {
  const copyText = useCopyText();
  const qrCodeSvg = useMemo(() => renderQrCodeSvg(url), [url]);

  return (
    <Card>
      <Text variant="heading" headingLevel={2} align="center">
        Anyone with this link can join
      </Text>
      <View accessible role="img" aria-label="QR code of the group link" style={styles.qrCode}>
        <SvgBackground svg={qrCodeSvg} />
      </View>
      <Text selectable variant="small" color="textMuted" align="center">
        {url}
      </Text>
      <View style={styles.actions}>
        <Button label="Share link" icon={Share} style={styles.action} onPress={onShare} />
        <Button
          label="Copy link"
          icon={Copy}
          variant="secondary"
          style={styles.action}
          onPress={() => void copyText(url, 'Link copied')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    width: 224,
    height: 224,
    borderRadius: RADII.medium,
    overflow: 'hidden',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
