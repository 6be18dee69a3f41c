import {format} from 'date-fns/format';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from 'common/Text/Text';
import {ElevationDrawing} from 'drawings/elevation/ElevationDrawing';
import {PlanDrawing} from 'drawings/plan/PlanDrawing';
import {WallBadges} from 'drawings/room/WallBadges';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {selectProject, selectUserSettings} from 'store/records/selectors';
import {KeyPlan} from './KeyPlan';
import {SettingOutTable} from './SettingOutTable';
import {EXPORT_SIZES, exportStyles as styles} from './exportStyles';

const text = strings.elevations;

export function TitleBlock({projectId, title, subtitle}) {
  const {clock} = useServices();
  const {customerName, roomName, siteRef} = useSelector(state =>
    selectProject(state, projectId),
  );
  const {companyName} = useSelector(selectUserSettings);
  const cells = [
    [title, subtitle],
    [roomName, [customerName, siteRef].filter(Boolean).join(' · ')],
    [
      companyName || strings.common.appName,
      `${format(clock.now(), 'd MMM yyyy')} · ${text.sheetNote}`,
    ],
  ];
  return (
    <View style={styles.titleBlock}>
      {cells.map(([heading, detail], index) => (
        <View key={index} style={styles.titleCell}>
          <Text variant="heading" numberOfLines={1}>
            {heading}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The shared image of a wall. It has a fixed width, so a phone and a tablet produce the same sheet. */
export function WallExportSheet({design, elevation}) {
  const {wall, ceilingHeightMm} = elevation;
  return (
    <>
      <View style={styles.body}>
        <ElevationDrawing
          design={design}
          elevation={elevation}
          {...EXPORT_SIZES.elevation}
        />
        <View style={styles.sideColumn}>
          <KeyPlan design={design} wallId={wall.id} {...EXPORT_SIZES.keyPlan} />
          <SettingOutTable elevation={elevation} />
        </View>
      </View>
      <TitleBlock
        projectId={design.projectId}
        title={text.wall(wall.label)}
        subtitle={text.wallSize(wall.lengthMm, ceilingHeightMm)}
      />
    </>
  );
}

export function PlanExportSheet({design}) {
  const {outline, openings, room} = design;
  return (
    <>
      <PlanDrawing design={design} {...EXPORT_SIZES.plan}>
        {viewport => (
          <WallBadges
            outline={outline}
            openings={openings}
            viewport={viewport}
          />
        )}
      </PlanDrawing>
      <TitleBlock
        projectId={design.projectId}
        title={text.plan}
        subtitle={text.planSize(outline.areaMm2, room.ceilingHeightMm)}
      />
    </>
  );
}
