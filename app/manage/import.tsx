import { counted } from '@heartnote/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Failure } from '@/components/layout/Failure';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { ImportPreview } from '@/components/stock/ImportPreview';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { MenuGroup, MenuLink } from '@/components/ui/Menu';
import { Prompt } from '@/components/ui/Prompt';
import { Caption } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { type CatalogueImport, useCatalogueImport } from '@/hooks/useCatalogueImport';
import { useExportCatalogue } from '@/hooks/useStockroom';
import { goBack } from '@/utils/goBack';

function Progress({ share }: { share: number }): ReactElement {
  const percent = Math.round(share * 100);
  const label = share < 1 ? `Sending the file, ${percent}%` : 'Going through the rows';
  return (
    <>
      <Caption centered>{label}</Caption>
      <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.sent, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

function nextStepOf({ latest, chooseFile, confirm }: CatalogueImport): ButtonProps {
  if (!latest) return { label: 'Choose a CSV file', onPress: chooseFile };
  if (!latest.dryRun) return { label: 'Done', onPress: goBack };
  const { length } = latest.report.changes;
  return {
    label: length > 0 ? `Import ${counted(length, 'product')}` : 'Nothing to import',
    disabled: length === 0,
    onPress: confirm,
  };
}

export default function ImportAndExport(): ReactElement {
  const importing = useCatalogueImport();
  const exporting = useExportCatalogue();
  const { latest, progress, error } = importing;
  const footer = (
    <>
      <Failure error={error} />
      {progress !== undefined && <Progress share={progress} />}
      <Button {...nextStepOf(importing)} busy={progress !== undefined} />
    </>
  );
  return (
    <Page back title="Import and export" footer={footer}>
      {latest ? (
        <ImportPreview imported={latest} onChoose={importing.preview} onChooseFile={importing.chooseFile} />
      ) : (
        <Scroll>
          <Prompt
            icon="document-text-outline"
            title="Bring in your catalogue"
            detail="Save your spreadsheet as CSV UTF-8, with a name, house and price for each perfume. You see a preview before anything changes."
          />
          <MenuGroup caption="Export">
            <MenuLink
              lead="share-outline"
              label="Export the catalogue"
              detail={exporting.busy ? 'Preparing the file' : 'A CSV file that you can edit and import again'}
              onPress={exporting.run}
            />
          </MenuGroup>
        </Scroll>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, backgroundColor: colors.tint },
  sent: { height: 6, borderRadius: radius.full, backgroundColor: colors.decoration },
});
