import { type ComponentRef, type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type SectionScroll<Section> = {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** The section at the top of the viewport; null while the viewport is above the first one. */
  activeSection: Section | null;
  /** Records the scroll offset at which `section` starts. */
  setSectionOffset: (section: Section, offset: number) => void;
  scrollToSection: (section: Section) => void;
  handleScroll: (event: NativeScrollEvent) => void;
};

/** Absorbs the rounding of scroll offsets to physical pixels. */
const OFFSET_TOLERANCE = 2;

/** Links a row of tabs to the sections of one scroll view, in both directions. */
export function useSectionScroll<Section>(sections: readonly Section[]): SectionScroll<Section> {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const offsetsRef = useRef(new Map<Section, number>());
  const [activeSection, setActiveSection] = useState<Section | null>(null);
  // The last sections may be too short to reach the top, so a tapped tab stays selected until the user scrolls up.
  const tappedSectionRef = useRef<Section | null>(null);
  const previousOffsetRef = useRef(0);

  function scrollToSection(section: Section): void {
    tappedSectionRef.current = section;
    setActiveSection((current) => current && section);
    scrollRef.current?.scrollTo({ y: offsetsRef.current.get(section), animated: !isMotionReduced });
  }

  function handleScroll({ contentOffset: { y: offset } }: NativeScrollEvent): void {
    if (offset < previousOffsetRef.current) tappedSectionRef.current = null;
    previousOffsetRef.current = offset;

    const isReached = (section: Section): boolean =>
      offset + OFFSET_TOLERANCE >= (offsetsRef.current.get(section) ?? Infinity);
    const lastSection = sections.findLast((section) => isReached(section) || section === tappedSectionRef.current);
    setActiveSection(sections.some(isReached) ? (lastSection ?? null) : null);
  }

  return {
    scrollRef,
    activeSection,
    setSectionOffset: (section, offset) => offsetsRef.current.set(section, offset),
    scrollToSection,
    handleScroll,
  };
}
