import type { ReactNode } from 'react';

import { FingernailDrawing } from '@/components/drawings/fingernail-drawing';
import { WearPatternDrawing } from '@/components/drawings/wear-pattern-drawing';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { DeferredContent } from '@/components/ui/deferred-content';
import { Column } from '@/components/ui/layout';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import type { Axle } from '@/domain/tires/axle';
import type { WearPattern } from '@/domain/wear/wear-analysis';
import { GUIDE_SOURCES, PATTERN_GUIDES } from '@/domain/wear/wear-guide';

import { WearSourcesCard } from './wear-sources-card';

interface WearGuideProps {
  /** The rear tire leaves out the signs that only a front tire shows. */
  tire?: Axle;
  /** Gives each pattern a button that chooses it. */
  onSelect?: (pattern: WearPattern) => void;
}

/** The illustrated patterns, for a ScrollContent. */
export function WearGuide({ tire, onSelect }: Readonly<WearGuideProps>): ReactNode {
  const renderPatterns = (patterns: WearPattern[]): ReactNode =>
    patterns.map((pattern) => <PatternCard key={pattern} pattern={pattern} onSelect={onSelect} />);
  return (
    <>
      {renderPatterns(['even_wear', 'cold_tear', 'hot_tear'])}
      <DeferredContent>
        <Card band={{ tone: 'warning', label: 'Cold tear or hot tear?' }}>
          <GuideEntry drawing={<FingernailDrawing />} title="The fingernail test">
            <Text>
              Once the tire is cool enough to touch, slide a nail along the band, against the way
              the wheel rolls. If it catches and lifts a flap, that’s cold tear.
            </Text>
            <Text variant="caption" color="textMuted">
              The two need opposite pressure changes, so read your hot pressure first.
            </Text>
          </GuideEntry>
        </Card>
        {renderPatterns(['graining', 'blistering'])}

        <SectionHeading title="Rebound signs" detail="Grooved tires only" />
        <Text variant="caption" color="textMuted">
          Pick off stuck rubber, then feel across a groove on the shoulder. Its leading edge is the
          side that meets the road first.
        </Text>
        {renderPatterns(['rebound_too_slow', 'rebound_too_fast'])}

        {tire !== 'rear' && (
          <>
            <SectionHeading title="Geometry signs" detail="Front tire only" />
            {renderPatterns(['geometry_narrow_band', 'geometry_broad_band'])}
          </>
        )}

        <SectionHeading title="Sources" />
        <WearSourcesCard sources={GUIDE_SOURCES} />
      </DeferredContent>
    </>
  );
}

function PatternCard({
  pattern,
  onSelect,
}: Readonly<Pick<WearGuideProps, 'onSelect'> & { pattern: WearPattern }>): ReactNode {
  const { name, signs, cause } = PATTERN_GUIDES[pattern];
  return (
    <Card>
      <GuideEntry drawing={<WearPatternDrawing pattern={pattern} />} title={name}>
        <Text>{signs}</Text>
        <Text variant="caption" color="textMuted">
          {cause}
        </Text>
      </GuideEntry>
      {onSelect && (
        <CardSection>
          <Button
            label={`Choose ${name.toLowerCase()}`}
            variant="secondary"
            onPress={() => onSelect(pattern)}
          />
        </CardSection>
      )}
    </Card>
  );
}

function GuideEntry({
  drawing,
  title,
  children,
}: Readonly<{ drawing: ReactNode; title: string; children: ReactNode }>): ReactNode {
  return (
    <Column>
      {drawing}
      <CardSection>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {children}
      </CardSection>
    </Column>
  );
}
