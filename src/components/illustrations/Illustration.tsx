import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { CircleClip } from './CircleClip';
import { Cloud, Grass } from './scenery';
import * as subjects from './subjects';

const SUBJECTS = {
  places: subjects.PlacesSubject,
  horses: subjects.HorsesSubject,
  register: subjects.RegisterSubject,
  planner: subjects.PlannerSubject,
  care: subjects.CareSubject,
  prescriptions: subjects.PrescriptionsSubject,
  notifications: subjects.NotificationsSubject,
  referral: subjects.ReferralSubject,
  search: subjects.SearchSubject,
  error: subjects.ErrorSubject,
};

export type IllustrationName = keyof typeof SUBJECTS;

type Props = { readonly name: IllustrationName; readonly size: number };

export function Illustration({ name, size }: Props): ReactElement {
  const colors = useTheme().illustrationColors;
  const Subject = SUBJECTS[name];
  return (
    <CircleClip size={size} backgroundColor={colors.sky}>
      <Svg width={size} height={size} viewBox="0 0 200 200" strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={140} cy={62} r={32} fill={colors.sun} />
        <Cloud colors={colors} transform="translate(40 30) scale(0.6)" />
        <Path d="M0 104Q40 82 96 102T200 94V200H0Z" fill={colors.farHill} />
        <Path d="M0 126Q50 110 104 126T200 122V200H0Z" fill={colors.middleHill} />
        <Path d="M0 152Q96 134 200 148V200H0Z" fill={colors.nearHill} />
        <Grass colors={colors} transform="translate(72 182) scale(0.7)" />
        <Grass colors={colors} transform="translate(134 180) scale(0.55)" />
        <Subject colors={colors} />
      </Svg>
    </CircleClip>
  );
}
