import Share from 'lucide-react-native/icons/share';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {ChipRow} from 'common/Chip/ChipRow';
import {GestureHint} from 'common/GestureHint/GestureHint';
import {IconButton} from 'common/IconButton/IconButton';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {PanelLayout} from 'common/Panel/PanelLayout';
import {SheetCapture} from 'components/Elevations/SheetCapture';
import {ProductPicker} from 'components/ProductCard/ProductPicker';
import {ProjectShell} from 'components/ProjectShell/ProjectShell';
import {getTextureImageId} from 'domain/imageFiles';
import {FLOOR} from 'domain/tiling/tileAreas';
import {buildTilingSheet} from 'drawings/tiling/tilingSheet';
import {useImageUris} from 'hooks/useImageUri';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {BareSurfacePanel} from './BareSurfacePanel';
import {Legend} from './Legend';
import {TilePanel} from './TilePanel';
import {TileSummary} from './TileSummary';
import {TilingCanvas} from './TilingCanvas';
import {TilingExportSheet} from './TilingExportSheet';
import {styles} from './styles';
import {useTileEditor} from './useTileEditor';

const text = strings.tiling;

function Toolbar({
  editor: {design, surfaceId, product, selectSurface},
  isSharing,
  onShare,
}) {
  const {isPhone} = useLayout();
  const options = [null, ...design.outline.walls].map(wall => ({
    value: wall?.id ?? FLOOR,
    label: text.formatSurface(wall),
  }));
  return (
    <View style={[styles.toolbar, isPhone && styles.phoneToolbar]}>
      <View style={styles.fill}>
        <ChipRow
          options={options}
          value={surfaceId}
          onChange={selectSurface}
          contentStyle={styles.surfaceChips}
        />
      </View>
      {product && !isPhone && (
        <Legend product={product} style={styles.toolbarLegend} />
      )}
      <IconButton
        isOutlined
        icon={Share}
        label={text.share}
        disabled={!product || isSharing}
        onPress={onShare}
      />
    </View>
  );
}

export function TilingScreen({route}) {
  const {projectId} = route.params;
  const {isPhone} = useLayout();
  const editor = useTileEditor(projectId, route.params.surfaceId);
  const {design, surfaceId, wall, area} = editor;
  const photoUris = useImageUris(
    editor.areas
      .map(({productId}) => getTextureImageId(design.productsById[productId]))
      .filter(Boolean),
  );
  const sheet = useMemo(
    () => buildTilingSheet(design, surfaceId, photoUris),
    [design, surfaceId, photoUris],
  );
  // 'add' or 'change' while the tile picker is open.
  const [pickerPurpose, setPickerPurpose] = useState(null);
  const [isSharing, setIsSharing] = useState(false);
  const isChangingTile = pickerPurpose === 'change' && area !== null;

  function pickTile(product) {
    setPickerPurpose(null);
    if (isChangingTile) {
      editor.setProduct(product);
    } else {
      editor.addArea(product);
    }
  }

  const summary = <TileSummary editor={editor} />;
  const panel = area ? (
    <TilePanel
      editor={editor}
      summary={isPhone && summary}
      onChangeTile={() => setPickerPurpose('change')}
      onAddArea={() => setPickerPurpose('add')}
    />
  ) : (
    <BareSurfacePanel
      editor={editor}
      onBrowse={() => setPickerPurpose('add')}
    />
  );

  return (
    <ProjectShell projectId={projectId}>
      <View style={styles.container}>
        {isSharing && area && (
          <SheetCapture
            title={text.sheetTitle(text.formatSurface(wall))}
            onFinish={() => setIsSharing(false)}>
            <TilingExportSheet sheet={sheet} editor={editor} />
          </SheetCapture>
        )}
        <View style={styles.cover}>
          <PanelLayout panel={panel} sheetHeight="42%">
            <Toolbar
              editor={editor}
              isSharing={isSharing}
              onShare={() => setIsSharing(true)}
            />
            <View style={styles.fill}>
              <MeasuredView>
                {size => (
                  <TilingCanvas
                    key={surfaceId}
                    sheet={sheet}
                    editor={editor}
                    {...size}
                  />
                )}
              </MeasuredView>
              {area && (
                <GestureHint hintId="tilingPiece" text={text.pieceHint} />
              )}
            </View>
            {!isPhone && summary}
          </PanelLayout>
        </View>
      </View>
      <ProductPicker
        isVisible={pickerPurpose !== null}
        title={text.chooseTile}
        categories={['tile']}
        selectedProductId={isChangingTile ? area.productId : null}
        onSelect={pickTile}
        onClose={() => setPickerPurpose(null)}
      />
    </ProjectShell>
  );
}
