import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TabStrip} from '../../components/controls/TabStrip.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {useReviewList} from '../../components/reviews/useReviewList.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useWords} from '../../hooks/useWords.js';
import {GUTTER, TOUCH_TARGET} from '../../theme/index.js';
import {Intro} from './Intro.jsx';
import {useServiceList} from './useServiceList.jsx';
import {useWorkList} from './useWorkList.jsx';

// The list's own padding, and the gap between the intro and the tabs.
const SPACE_AROUND_INTRO = 24;

// One list serves all three tabs, so the intro scrolls away and the tabs then stay.
export function ProfileTabs({designer, isPastIntro, onPastIntro}) {
  const {t, format} = useWords();
  const list = useRef(null);
  const tabsOffset = useRef(Infinity);
  const [tab, setTab] = useState('portfolio');
  const lists = {
    portfolio: useWorkList(designer),
    services: useServiceList(designer),
    reviews: useReviewList(designer, {skip: tab !== 'reviews'}),
  };
  const {header, ...listProps} = lists[tab];
  const counts = {
    portfolio: Object.values(designer.workCounts).reduce(
      (sum, count) => sum + count,
      0,
    ),
    reviews: designer.reviewCount,
  };

  function changeTab(next) {
    setTab(next);
    if (isPastIntro) {
      list.current.scrollToOffset({
        offset: tabsOffset.current,
        animated: false,
      });
    }
  }

  const tabs = (
    <TabStrip
      tabs={Object.keys(lists)}
      value={tab}
      labelOf={name =>
        `${t(`designer.tabs.${name}`)} ${counts[name] ? format.number(counts[name]) : ''}`.trim()
      }
      onChange={changeTab}
    />
  );

  return (
    <Stack grow>
      <QueryList
        {...listProps}
        ref={list}
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          onPastIntro(nativeEvent.contentOffset.y >= tabsOffset.current)
        }
        header={
          <>
            <Intro
              designer={designer}
              onReviews={() => setTab('reviews')}
              onLayout={({nativeEvent}) =>
                (tabsOffset.current =
                  Math.floor(nativeEvent.layout.height) + SPACE_AROUND_INTRO)
              }
            />
            <View style={styles.tabs}>{!isPastIntro && tabs}</View>
            {header}
          </>
        }
      />
      {isPastIntro && <View style={styles.pinned}>{tabs}</View>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tabs: {minHeight: TOUCH_TARGET + 3, marginHorizontal: -GUTTER},
  pinned: {position: 'absolute', top: 0, left: 0, right: 0},
});
