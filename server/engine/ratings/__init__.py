from engine.ratings.rules import RATING_OPERANDS
from engine.ratings.scoring import Component, GroupRating, Rating, TechnicalRating, Vote, compute_rating

__all__ = ["RATING_OPERANDS", "Component", "GroupRating", "Rating", "TechnicalRating", "Vote", "compute_rating"]
