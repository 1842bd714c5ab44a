import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

import { Card, type CardVariant } from './Card';

interface ListGroupProps {
  children: ReactNode;
  variant?: CardVariant;
}

/** A card with a divider between its children. */
export function ListGroup({ children, variant }: ListGroupProps) {
  const styles = useStyles(createStyles);
  return (
    <Card variant={variant} isPadded={false}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ divided: { borderTopWidth: 1, borderTopColor: colors.border } });
