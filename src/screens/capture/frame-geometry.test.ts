import { clampView, getCenteredView, getCropRectangle, getFaceView } from './frame-geometry';

describe('getCropRectangle', () => {
  it.each([
    ['3:4', { width: 3024, height: 4032 }, { x: 0, y: 0, width: 3024, height: 4032 }],
    ['9:16', { width: 1080, height: 1920 }, { x: 0, y: 240, width: 1080, height: 1440 }],
    ['landscape', { width: 1280, height: 720 }, { x: 370, y: 0, width: 540, height: 720 }],
  ])('crops a %s camera photo to what the viewfinder showed', (_name, photo, expectedCrop) => {
    expect(getCropRectangle(photo, getCenteredView(photo))).toEqual(expectedCrop);
  });

  it('frames a distant face at the width of the oval', () => {
    const photo = { width: 3000, height: 4000 };

    const view = getFaceView(photo, { x: 1200, y: 1500, width: 620, height: 620 });

    expect(getCropRectangle(photo, view).width).toBe(1000);
  });

  it('stops at the edge of the photo when the view is dragged past it', () => {
    const photo = { width: 900, height: 1200 };

    const view = clampView(photo, { centerX: 5000, centerY: -50, zoom: 2 });

    expect(getCropRectangle(photo, view)).toEqual({ x: 450, y: 0, width: 450, height: 600 });
  });
});
