import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS } from '../../config/logo';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {LOGO_PATHS.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  );
}
