import Icon, { type IconName } from "./Icon";
import SquareButton from "./SquareButton";
import type { TappableProps } from "./Tappable";

interface IconButtonProps extends Omit<TappableProps, "children"> {
  icon: IconName;
}

export default function IconButton({ icon, ...buttonProps }: IconButtonProps) {
  return (
    <SquareButton {...buttonProps}>
      <Icon name={icon} tone={buttonProps.isSelected ? "accent" : "text"} />
    </SquareButton>
  );
}
