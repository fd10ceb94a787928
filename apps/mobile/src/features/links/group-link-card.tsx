import { renderQrCodeSvg } from '@potluck/theme/qr-code';
import { RADII, SPACING } from '@potluck/theme/tokens';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { SvgBackground } from '../../ui/svg-background';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/use-toast';

export function GroupLinkCard({ url, onShare }: { url: string; onShare: () => void }) {
  const showToast = useToast();
  const qrCodeSvg = useMemo(() => renderQrCodeSvg(url), [url]);

  async function copyLink() {
    if (await setStringAsync(url).catch(() => false)) showToast('Link copied');
    else showToast("Couldn't copy. Select the link and copy it yourself.", { tone: 'danger' });
  }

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
          onPress={() => void copyLink()}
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
