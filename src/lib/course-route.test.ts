import { getCourseRoute } from '@/lib/course-route';
import { toLngLat } from '@/lib/map-projection';

const start = { lat: 35.4, lng: 133 };
const corner = { lat: 35.41, lng: 133 };
const middle = { lat: 35.41, lng: 133.01 };
const end = { lat: 35.4, lng: 133.01 };

describe('getCourseRoute', () => {
  it('splits the polyline at the last passed stop', () => {
    const route = getCourseRoute([start, corner, middle, end].map(toLngLat), [start, middle, end], 2);

    expect(route).toEqual({ passed: [start, corner, middle].map(toLngLat), remaining: [middle, end].map(toLngLat) });
  });

  it('keeps a whole loop remaining after its first stop, although the last vertex is nearer to that stop', () => {
    const loop = [{ ...start, lat: start.lat + 0.00005 }, corner, middle, start].map(toLngLat);

    expect(getCourseRoute(loop, [start, middle], 1).remaining).toEqual(loop);
  });

  it('joins the stops when the polyline is empty', () => {
    expect(getCourseRoute([], [start, end], 0).remaining).toEqual([start, end].map(toLngLat));
  });
});
