import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Barn, type DrawingProps, Fence, StandingHorse, Tree } from './scenery';

// Each subject is drawn in the 200 × 200 box of `Illustration`.

export function PlacesSubject({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Fence colors={colors} transform="translate(0 134) scale(0.5)" />
      <Tree colors={colors} transform="translate(163 154) scale(1.1)" />
      <Barn colors={colors} transform="translate(53 76) scale(1.3)" />
    </>
  );
}

export function HorsesSubject({ colors }: DrawingProps): ReactElement {
  return <StandingHorse colors={colors} transform="translate(26 50) scale(0.7)" />;
}

export function RegisterSubject({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={36} y={78} width={128} height={82} rx={7} fill={colors.roof} />
      <Path d="M42 72Q74 62 100 76Q126 62 158 72V150Q126 142 100 154Q74 142 42 150Z" fill={colors.paper} />
      <Path d="M100 78V152" stroke={colors.paperLine} strokeWidth={2} />
      <Path
        d="M54 88Q72 84 88 91M54 103Q72 99 88 106M54 118Q72 114 88 121M54 133Q64 131 74 132M112 91Q128 84 146 88"
        fill="none"
        stroke={colors.paperLine}
        strokeWidth={4}
      />
      <Circle cx={129} cy={118} r={15} fill={colors.ink} />
      <Path d="M122 118L127 123L136 113" fill="none" stroke={colors.paper} strokeWidth={3.5} />
    </>
  );
}

export function PlannerSubject({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={52} y={64} width={96} height={96} rx={12} fill={colors.paper} />
      <Path d="M52 90V76A12 12 0 0 1 64 64H136A12 12 0 0 1 148 76V90Z" fill={colors.ink} />
      <Path d="M76 57V72M124 57V72" stroke={colors.roof} strokeWidth={6} />
      <Path
        d="M69 106H77M96 106H104M123 106H131M69 124H77M96 124H104M69 142H77M96 142H104"
        stroke={colors.paperLine}
        strokeWidth={8}
      />
      <Circle cx={127} cy={135} r={13} fill={colors.wall} />
      <Path d="M121 135L126 140L133 131" fill="none" stroke={colors.paper} strokeWidth={3} />
    </>
  );
}

export function CareSubject({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={80} y={66} width={40} height={34} rx={10} fill="none" stroke={colors.roof} strokeWidth={7} />
      <Rect x={46} y={82} width={108} height={76} rx={14} fill={colors.wall} />
      <Path d="M62 82H69V158H62ZM131 82H138V158H131Z" fill={colors.roof} />
      <Circle cx={100} cy={120} r={23} fill={colors.paper} />
      <Path d="M100 109V131M89 120H111" stroke={colors.ink} strokeWidth={8} />
    </>
  );
}

export function PrescriptionsSubject({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Rect
        x={58}
        y={58}
        width={78}
        height={102}
        rx={8}
        fill={colors.paperLine}
        transform="rotate(-9 100 150)"
      />
      <Rect x={64} y={56} width={80} height={106} rx={8} fill={colors.paper} />
      <Path
        d="M79 98V72H88A7 7 0 0 1 88 86H79M87 86L101 102M101 90L89 102"
        fill="none"
        stroke={colors.ink}
        strokeWidth={4}
      />
      <Path d="M112 75H130M112 87H130M79 116H130M79 128H116" stroke={colors.paperLine} strokeWidth={4} />
      <Path
        d="M100 149C106 136 110 138 108 149C114 142 116 152 130 145"
        fill="none"
        stroke={colors.wall}
        strokeWidth={2.5}
      />
    </>
  );
}

export function NotificationsSubject({ colors }: DrawingProps): ReactElement {
  return (
    <G transform="rotate(-8 100 110)">
      <Circle cx={100} cy={62} r={7} fill="none" stroke={colors.wall} strokeWidth={5} />
      <Circle cx={100} cy={148} r={12} fill={colors.roof} />
      <Path
        d="M58 140C68 128 68 118 68 102A32 34 0 0 1 132 102C132 118 132 128 142 140Z"
        fill={colors.brass}
      />
      <Path d="M58 141H142" stroke={colors.wall} strokeWidth={9} />
      <Path d="M80 106Q79 88 92 82" fill="none" stroke={colors.paper} strokeWidth={4} />
    </G>
  );
}

export function ReferralSubject({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M100 84C92 56 66 60 74 76Q80 85 100 84C108 56 134 60 126 76Q120 85 100 84"
        fill="none"
        stroke={colors.wall}
        strokeWidth={6}
      />
      <Rect x={60} y={98} width={80} height={62} rx={8} fill={colors.paper} />
      <Rect x={60} y={104} width={80} height={8} fill={colors.paperLine} />
      <Rect x={53} y={85} width={94} height={22} rx={6} fill={colors.paper} />
      <Rect x={92} y={85} width={16} height={75} fill={colors.wall} />
    </>
  );
}

export function SearchSubject({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M118 126L144 154" stroke={colors.roof} strokeWidth={14} />
      <Circle cx={92} cy={98} r={35} fill={colors.paper} stroke={colors.wall} strokeWidth={9} />
      <Path d="M71 98A21 21 0 0 1 92 77" fill="none" stroke={colors.paperLine} strokeWidth={5} />
    </>
  );
}

export function ErrorSubject({ colors }: DrawingProps): ReactElement {
  return (
    <G transform="rotate(14 100 112)">
      <Path
        d="M66 64H88V76C78 86 74 98 74 112A26 27 0 0 0 126 112C126 98 122 86 112 76V64H134V74C143 85 147 98 147 113A47 48 0 0 1 53 113C53 98 57 85 66 74Z"
        fill={colors.wall}
      />
      <Path
        d="M68 92L67 96M64 114V118M71 135L74 138M132 92L133 96M136 114V118M129 135L126 138"
        stroke={colors.paper}
        strokeWidth={4.5}
      />
    </G>
  );
}
