import type { ReactNode } from "react";
import { Text } from "react-native-paper";

import { type User, contactsOf, describeContact } from "@peer-rental/core/accounts";

import { Portrait } from "@/components/ui/portrait";
import { Column, Fill, Row } from "@/components/ui/stack";
import { StarsTag, Tag } from "@/components/ui/tag";
import { Muted } from "@/components/ui/typography";

/** Who an account is, for its holder and for support staff. Children are further tags. */
export const AccountFace = ({ user, children }: { user: User; children?: ReactNode }) => (
  <Column>
    <Row gap={12}>
      <Portrait person={user} size={56} />
      <Fill gap={0}>
        <Text variant="titleMedium">{user.displayName || "No name yet"}</Text>
        {contactsOf(user).map((contact) => (
          <Muted key={contact}>{describeContact(contact)}</Muted>
        ))}
        {user.city ? <Muted>{user.city}</Muted> : null}
      </Fill>
    </Row>
    <Row wrap>
      <StarsTag rating={user.rating} reviewCount={user.reviewCount} />
      {user.idVerified && <Tag tone="success" icon="check-decagram" label="ID verified" />}
      {user.isAdmin && <Tag icon="shield-account" label="Support staff" />}
      {children}
    </Row>
  </Column>
);
