import { render, screen } from '@testing-library/react-native';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import { fillPath, type Scene } from '@tonelle/engine/face-chart/scene';
import { View } from 'react-native';
import { Path, RadialGradient } from 'react-native-svg';
import { FaceChart } from './face-chart';
import { SceneView } from './scene-view';

function createSquareScene(transform?: string): Scene {
  return {
    viewBox: { x: 0, y: 0, width: 9, height: 9 },
    nodes: [{ ...fillPath('M0,0H9V9H0Z', '#000000'), transform }],
  };
}

describe('FaceChart', () => {
  it('is an image with its label', () => {
    render(<FaceChart face={REFERENCE_FACES.medium} accessibilityLabel="Your face chart" />);

    expect(screen.getByRole('img', { name: 'Your face chart' })).toBeOnTheScreen();
  });

  it('draws a bare face with at most 105 native SVG views', () => {
    render(<FaceChart face={{ ...REFERENCE_FACES.medium, hairStyle: 'pulled-back' }} />);

    const nativeViews = JSON.stringify(screen.toJSON()).match(/"type":"RNSVG/g);

    expect(nativeViews?.length).toBeLessThanOrEqual(105);
  });

  it('shares no gradient id with another chart', () => {
    render(
      <View>
        <FaceChart face={REFERENCE_FACES.medium} />
        <FaceChart face={REFERENCE_FACES.medium} />
      </View>,
    );

    const ids = screen.UNSAFE_getAllByType(RadialGradient).map(({ props }): unknown => props.id);

    expect([...new Set(ids)]).toEqual(ids);
  });
});

describe('SceneView', () => {
  it('remounts a path whose transform is removed', () => {
    render(<SceneView scene={createSquareScene('rotate(10)')} />);
    const rotatedPath: unknown = screen.UNSAFE_getByType(Path).instance;

    screen.rerender(<SceneView scene={createSquareScene()} />);

    expect(screen.UNSAFE_getByType(Path).instance === rotatedPath).toBe(false);
  });
});
