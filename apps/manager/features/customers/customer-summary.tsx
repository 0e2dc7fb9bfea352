import type { Customer } from '@field-team-tracker/core/contract';
import { formatPhone } from '@field-team-tracker/core/phone';
import { localDate } from '@field-team-tracker/core/time';
import { router } from 'expo-router';
import { useCompany, useToday } from '@/api';
import { Button, Card, IdentityCard, InfoStrip, MetaLine } from '@/components';
import { useTranslation } from '@/i18n';
import { dateLabel } from '@/i18n/dates';
import { routes } from '@/navigation/routes';
import { formatPin, pinOf } from './customer-form';
import { describeFollowUp } from './follow-up';
import { TagPill } from './tags';

export function CustomerSummary({ customer }: { customer: Customer }) {
  const { id, name, phone, address, tag, assigneeName, followUpDate, lastVisitAt } = customer;
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const today = useToday();
  const pin = pinOf(customer);
  const lastVisit = lastVisitAt && dateLabel(localDate(Date.parse(lastVisitAt), timeZone), today);
  const followUp = followUpDate && dateLabel(followUpDate, today);
  return (
    <>
      <IdentityCard
        name={name}
        phone={phone}
        pill={<TagPill tag={tag} />}
        facts={[
          { label: t('customers.fields.followUp'), value: followUp ?? t('customers.detail.noFollowUp') },
          { label: t('customers.detail.lastVisit'), value: lastVisit ?? t('customers.detail.never') },
        ]}
      />
      <Card>
        {followUpDate && followUpDate <= today ? (
          <InfoStrip icon="calendar-outline" {...describeFollowUp(followUpDate, today)} />
        ) : null}
        <MetaLine
          icon="person-outline"
          text={
            assigneeName
              ? t('customers.detail.assignedTo', { name: assigneeName })
              : t('customers.unassigned')
          }
        />
        {phone ? <MetaLine icon="call-outline" text={formatPhone(phone)} /> : null}
        {address ? <MetaLine icon="location-outline" text={address} /> : null}
        {pin ? (
          <MetaLine icon="locate-outline" text={formatPin(pin)} />
        ) : (
          <InfoStrip
            tone="warning"
            icon="help-circle-outline"
            text={t('customers.detail.noPin')}
            trailing={
              <Button
                variant="link"
                label={t('customers.detail.addPin')}
                onPress={() => router.push(routes.editCustomer(id))}
              />
            }
          />
        )}
      </Card>
    </>
  );
}
