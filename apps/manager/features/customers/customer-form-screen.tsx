import type { Customer } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { changedFields, reads, saveEdit, showSaved, useRead, useSubmit } from '@/api';
import {
  Button,
  Card,
  FormDateField,
  FormSelectField,
  FormTextField,
  InfoStrip,
  QueryView,
  Screen,
  useDiscardGuard,
} from '@/components';
import { PhoneField } from '@/features/phone/phone-field';
import { t, useTranslation } from '@/i18n';
import { customerDefaults, customerFormSchema, type CustomerValues } from './customer-form';
import { PinSection } from './pin-section';
import { tagOptions } from './tags';
import { useAssigneeOptions } from './use-assignee-options';
import { usePin } from './use-pin';

export const AddCustomerScreen = () => <CustomerFormScreen />;

export function EditCustomerScreen() {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const query = useRead(reads.customer(customerId));
  // The form keeps what it opened with, so that a reload neither wipes what was typed nor counts as a change.
  const [opened, setOpened] = useState(query.data);
  if (!opened && query.data) setOpened(query.data);
  if (opened) return <CustomerFormScreen customer={opened} />;
  return (
    <Screen title={t('customers.edit')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function saveCustomer(values: CustomerValues, before?: Customer) {
  if (!before) return saveEdit({ kind: 'addCustomer', body: values });
  const body = changedFields(before, values);
  return saveEdit({ kind: 'changeCustomer', id: before.id, subject: values.name, body });
}

/** A visit is judged only once, so a wrong pin counts against the employee for good. */
function earlierVisitsNote(customer?: Customer) {
  if (!customer?.lastVisitAt) return undefined;
  return t(customer.lat === null ? 'customers.pin.judgesEarlier' : 'customers.pin.judgesLater');
}

function CustomerFormScreen({ customer }: { customer?: Customer }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(customerFormSchema(customer)),
    defaultValues: customerDefaults(customer),
  });
  const { control } = form;
  const page = useRef<ScrollView>(null);
  const assignees = useAssigneeOptions(customer);
  const pin = usePin(form);
  const leave = useDiscardGuard(form.formState.isDirty);
  const { submit, submitting, formError } = useSubmit(form, async (entered) => {
    const values = await pin.settle(entered);
    if (!values) return page.current?.scrollToEnd();
    showSaved(await saveCustomer(values, customer));
    leave();
  });

  return (
    <Screen
      variant="form"
      title={t(customer ? 'customers.edit' : 'customers.add')}
      scrollRef={page}
      footer={
        <>
          {formError ? <InfoStrip tone="danger" text={formError} /> : null}
          <Button label={t('common.save')} onPress={submit} loading={submitting} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('customers.fields.name')}
        autoCapitalize="words"
        autoComplete="off"
        required
      />
      <PhoneField control={control} name="phone" />
      <FormSelectField
        control={control}
        name="tag"
        label={t('customers.fields.tag')}
        options={tagOptions()}
      />
      <FormSelectField
        control={control}
        name="assigneeId"
        label={t('customers.fields.assignee')}
        options={assignees}
        noneLabel={t('customers.unassigned')}
      />
      <FormDateField control={control} name="followUpDate" label={t('customers.fields.followUp')} clearable />
      <Card title={t('customers.pin.title')} description={earlierVisitsNote(customer)}>
        <FormTextField
          control={control}
          name="address"
          label={t('customers.fields.address')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <PinSection form={form} pin={pin} />
      </Card>
    </Screen>
  );
}
