import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import Svg, { LinearGradient } from 'react-native-svg';

import { BrandMark } from '../BrandMark';
import { WELCOME_SCENES, WelcomePicture } from '../WelcomePicture';

describe.each(['light', 'dark'] as const)(
  'the mark and every %s picture on one screen',
  (scheme) => {
    beforeEach(() => {
      render(
        <View>
          <BrandMark size={48} />
          {WELCOME_SCENES.map((scene) => (
            <WelcomePicture key={scene} scene={scene} scheme={scheme} />
          ))}
        </View>,
      );
    });

    test('are hidden from screen readers', () => {
      const drawings = screen.UNSAFE_getAllByType(Svg);
      expect(drawings).toHaveLength(WELCOME_SCENES.length + 1);
      for (const drawing of drawings) expect(isHiddenFromAccessibility(drawing)).toBe(true);
    });

    test('share no gradient id', () => {
      const ids = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);
      expect(new Set(ids).size).toBe(ids.length);
    });
  },
);
