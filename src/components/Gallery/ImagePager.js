import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import strings from 'localization/en';
import {MOTION_DURATION_MS} from 'theme';
import {GalleryPicture} from './GalleryPicture';
import {
  clampOffset,
  getFittedSize,
  getSwipeIndex,
  getZoomedOffset,
  MAX_ZOOM,
} from './pagerMotion';
import {styles} from './styles';

const DOUBLE_TAP_ZOOM = 2.5;
const MAX_TAP_DISTANCE = 12;
const UNZOOMED = {zoom: 1, x: 0, y: 0};
const TIMING = {duration: MOTION_DURATION_MS};

function Page({image, uri, pageIndex, isCurrent, width, position, view}) {
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (pageIndex - position.get()) * width}],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const {zoom, x, y} = isCurrent ? view.get() : UNZOOMED;
    return {transform: [{translateX: x}, {translateY: y}, {scale: zoom}]};
  });
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, pageStyle]}>
      <Animated.View
        accessible
        role="img"
        aria-label={strings.gallery.imageLabel(image.createdAt)}
        style={[styles.fill, zoomStyle]}>
        <GalleryPicture uri={uri} isFullScreen />
      </Animated.View>
    </Animated.View>
  );
}

/** Swipe to turn the page, pinch or double-tap to zoom, and drag a zoomed picture. */
export function ImagePager({
  images,
  uris,
  index,
  width,
  height,
  onChangeIndex,
  onTap,
}) {
  const position = useSharedValue(index);
  const view = useSharedValue(UNZOOMED);
  const picture = getFittedSize(images[index], {width, height});
  const imageId = images[index].id;
  const count = images.length;

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    view.set(UNZOOMED);
  }, [index, imageId, width, height, position, view]);

  function clampView(zoom, x, y) {
    'worklet';
    return {
      zoom,
      x: clampOffset(x, picture.width * zoom, width),
      y: clampOffset(y, picture.height * zoom, height),
    };
  }

  function getZoomedView(requestedZoom, focusX, focusY) {
    'worklet';
    const {zoom, x, y} = view.get();
    const nextZoom = clamp(requestedZoom, 1, MAX_ZOOM);
    return clampView(
      nextZoom,
      getZoomedOffset(x, focusX - width / 2, nextZoom / zoom),
      getZoomedOffset(y, focusY - height / 2, nextZoom / zoom),
    );
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY, numberOfPointers}) => {
      const {zoom, x, y} = view.get();
      if (zoom > 1) {
        view.set(clampView(zoom, x + changeX, y + changeY));
      } else if (numberOfPointers === 1) {
        position.set(position.get() - changeX / width);
      }
    })
    .onEnd(({velocityX}) => {
      const distance = (index - position.get()) * width;
      const isSwipe = view.get().zoom === 1 && distance !== 0;
      const nextIndex = isSwipe
        ? getSwipeIndex({index, count, width}, distance, velocityX)
        : index;
      position.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onChangeIndex, nextIndex);
    });
  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
    view.set(getZoomedView(view.get().zoom * scaleChange, focalX, focalY));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({x, y}) => {
      const zoom = view.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM;
      view.set(withTiming(getZoomedView(zoom, x, y), TIMING));
    });
  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(() => scheduleOnRN(onTap));

  return (
    <GestureDetector
      gesture={Gesture.Race(
        Gesture.Simultaneous(pan, pinch),
        Gesture.Exclusive(doubleTap, tap),
      )}>
      <View collapsable={false} style={styles.fill}>
        {images.map(
          (image, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <Page
                key={image.id}
                image={image}
                uri={uris[image.id]}
                pageIndex={pageIndex}
                isCurrent={pageIndex === index}
                width={width}
                position={position}
                view={view}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}
