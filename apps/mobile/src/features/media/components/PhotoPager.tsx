import { Children, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface Props {
  width: number;
  height: number;
  index: number;
  onIndexChange: (index: number) => void;
  locked?: boolean;
  /** One page each. */
  children: ReactNode;
}

/** Pages that are swiped sideways, or turned by changing `index`. */
export function PhotoPager({
  width,
  height,
  index,
  onIndexChange,
  locked,
  children,
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef(index);

  useEffect(() => {
    if (swipedTo.current === index) return;
    swipedTo.current = index;
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      bounces={false}
      scrollEnabled={!locked}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onContentSizeChange={() => scroller.current?.scrollTo({ x: index * width, animated: false })}
      onScroll={({ nativeEvent }) => {
        const page = Math.round(nativeEvent.contentOffset.x / width);
        if (page === swipedTo.current) return;
        swipedTo.current = page;
        onIndexChange(page);
      }}
      style={{ width, height, flexGrow: 0 }}
    >
      {Children.map(children, (page) => (
        <View style={{ width, height, overflow: 'hidden' }}>{page}</View>
      ))}
    </ScrollView>
  );
}
