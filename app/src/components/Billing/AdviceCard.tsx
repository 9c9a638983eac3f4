import type { Advice, Offers } from '@receptionist/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogueName } from '../../hooks/useCatalogueName';
import { useOnline } from '../../hooks/useOnline';
import { Button, Card, Column, ErrorText, Row, Text, Tile } from '../UI';
import { ChangeDialog } from './ChangeDialog';

interface Props {
  advice: Advice | null;
  offers: Offers;
}

/** A cheaper plan and packs for the forecast, when there are any. */
export function AdviceCard({ advice, offers }: Props) {
  const { t } = useTranslation();
  const nameOf = useCatalogueName();
  const isOnline = useOnline();
  // The dialog keeps the advice that was tapped, even if a new call changes it meanwhile.
  const [asked, setAsked] = useState<Advice>();
  const [failure, setFailure] = useState<string>();

  function choiceIn({ plan, packs }: Advice): string {
    const planName = nameOf(offers.plans.find(({ id }) => id === plan) ?? { id: plan, name: plan });
    const packNames = offers.addOns.filter(({ id }) => packs.includes(id)).map(nameOf);
    return packNames.length > 0
      ? t('billing.advice.withPacks', { plan: planName, packs: packNames.join(' + ') })
      : t('billing.advice.planAlone', { plan: planName });
  }

  const bundle = asked && { plan: asked.plan, packs: asked.packs };
  return (
    <>
      {advice && (
        <Card>
          <Row>
            <Tile icon="bulb-outline" tone="green" />
            <Column gap="none" grow>
              <Text variant="cardTitle">
                {t('billing.advice.title', { cents: advice.savesCents })}
              </Text>
              <Text variant="detail" color="secondary">
                {t('billing.advice.text', { choice: choiceIn(advice) })}
              </Text>
            </Column>
          </Row>
          <ErrorText>{failure}</ErrorText>
          <Button
            compact
            kind="outlined"
            label={t('billing.advice.apply')}
            disabled={!isOnline}
            onPress={() => setAsked(advice)}
          />
        </Card>
      )}
      {bundle && (
        <ChangeDialog
          change={{ kind: 'bundle', ...bundle }}
          write={(billing) => billing.applyAdvice(bundle)}
          icon="bulb-outline"
          title={t('billing.advice.confirmTitle')}
          text={
            asked.preview.appliesOn
              ? t('billing.advice.atRenewal', { choice: choiceIn(asked) })
              : t('billing.advice.atOnce', { choice: choiceIn(asked) })
          }
          onClose={(why) => {
            setAsked(undefined);
            setFailure(why);
          }}
        />
      )}
    </>
  );
}
