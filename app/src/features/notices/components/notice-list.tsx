import { Text } from "react-native-paper";

import type { Notice } from "@peer-rental/core/notices";

import { PagedList } from "@/components/screens/paged-list";
import { ActionBar } from "@/components/ui/action-bar";
import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useOpenLink } from "@/hooks/use-go";
import { describeInstant } from "@/utils/instants";

import { useBadges, useNotices, useReadAllNotices, useReadNotice } from "../api/notices";

const NoticeCard = ({ notice, onPress }: { notice: Notice; onPress: () => void }) => (
  <TintedCard onPress={onPress}>
    <Row>
      <Fill>
        <Text variant="titleMedium" style={{ fontWeight: notice.read ? "400" : "700" }}>
          {notice.title}
        </Text>
      </Fill>
      {!notice.read && <Tag label="New" />}
    </Row>
    <Text variant="bodyMedium">{notice.body}</Text>
    <Muted variant="bodySmall">{describeInstant(notice.createdAt)}</Muted>
  </TintedCard>
);

export function NoticeList() {
  const notices = useNotices();
  const unread = useBadges().data?.inbox;
  const readOne = useReadNotice();
  const readAll = useReadAllNotices();
  const openLink = useOpenLink();
  const newest = notices.data?.[0];

  function open({ id, read, link }: Notice) {
    if (!read) readOne.mutate({ params: { id } });
    openLink(link);
  }

  return (
    <>
      <Fill>
        <PagedList
          query={notices}
          renderItem={(notice) => <NoticeCard notice={notice} onPress={() => open(notice)} />}
          empty={{
            icon: "bell-outline",
            title: "Nothing needs you",
            message: "Requests, answers, reminders and payouts will show up here.",
          }}
        />
      </Fill>
      {newest && unread ? (
        <ActionBar
          secondary={{
            label: "Mark all as read",
            busy: readAll.isPending,
            onPress: () => readAll.mutate({ body: { upTo: newest.id } }),
          }}
        />
      ) : null}
    </>
  );
}
