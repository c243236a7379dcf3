import { formatCoordinates } from '../../domain/center/coordinates';
import type { MapPinProps } from '../../src/services/device/centerServiceTypes';
import { palette } from '../../src/theme/palette';

/** Draws imaginary streets, so that the preview loads no map tiles. */
export function BrowserMapPin({ position }: MapPinProps) {
  return (
    <svg width="100%" height="100%" viewBox="0 0 400 180" preserveAspectRatio="xMidYMid slice">
      <rect width={400} height={180} fill={palette.gray100} />
      <rect x={248} y={8} width={86} height={84} rx={14} fill={palette.greenLight} />
      <rect x={84} y={122} width={70} height={70} rx={14} fill={palette.greenLight} />
      <g fill="none">
        <path
          d="M20 -10 Q70 60 36 110 T50 190"
          stroke={palette.blue}
          strokeOpacity={0.35}
          strokeWidth={14}
        />
        <path
          d="M0 48 L240 34 M96 0 L78 180 M150 0 L162 180 M340 0 L352 180 M160 152 L400 138"
          stroke={palette.white}
          strokeWidth={7}
        />
        <path d="M0 120 L400 96 M232 0 L250 180" stroke={palette.yellowLight} strokeWidth={12} />
      </g>
      <g transform="translate(200 96)">
        <ellipse rx={16} ry={6} fill={palette.pink} opacity={0.25} />
        <path
          d="M0 0 C-8 -12 -17 -20 -17 -31 A17 17 0 0 1 17 -31 C17 -20 8 -12 0 0 Z"
          fill={palette.pink}
        />
        <circle cy={-31} r={6.5} fill={palette.white} />
      </g>
      <text
        x={200}
        y={170}
        textAnchor="middle"
        fontFamily="sans-serif"
        fontSize={11}
        fill={palette.gray600}
      >
        {formatCoordinates(position)}
      </text>
    </svg>
  );
}
